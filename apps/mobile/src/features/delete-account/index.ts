export { DeleteMyData } from './ui/delete-my-data'
