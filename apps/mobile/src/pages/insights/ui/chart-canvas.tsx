export { SkiaCanvas as ChartCanvas } from './skia-canvas'
