export { type Beat, beatsIn, type Photo, textOfBeats } from './beats';
export { splitText } from './pieces';
export { VOICES } from './speak';
export { findVoiceover, videoFromVoiceover, voiceoverFor } from './video';
export { makeVoiceover, receiveText, voiceoverFormOf } from './voiceover';
