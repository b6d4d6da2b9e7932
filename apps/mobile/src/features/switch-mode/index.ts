export { ModeSwitch } from './ui/mode-switch'
