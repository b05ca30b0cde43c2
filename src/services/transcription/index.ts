export { transcribeGap, transcribePassage } from './passage';
