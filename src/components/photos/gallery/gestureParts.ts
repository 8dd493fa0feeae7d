// All that needs Reanimated and Gesture Handler, a third of the web app's code.
export { Slides } from './Slides';
export { ZoomablePhoto } from './ZoomablePhoto';
