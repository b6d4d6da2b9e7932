export { SplitsScreen } from './ui/splits-screen'
