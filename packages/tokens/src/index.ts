export { palettes, type ColorToken, type Palette } from './palettes'
