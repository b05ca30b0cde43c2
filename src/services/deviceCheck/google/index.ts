import { dedicatedModel } from './dedicatedModel';
import { illustration } from './illustration';
import { image } from './image';
import { key } from './key';
import { scene } from './scene';
import { script } from './script';
import { speech } from './speech';
import { transcription } from './transcription';
import { translation } from './translation';

/** Transcription comes first, while the key has requests to spare. */
export const GOOGLE_CHECKS = [
  key,
  transcription,
  speech,
  script,
  translation,
  scene,
  image,
  illustration,
  dedicatedModel,
];
