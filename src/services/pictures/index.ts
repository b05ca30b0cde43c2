import { graphics } from '@/rendering/graphics';
import { pickDocument } from '../sharing/pickers';
import { perWorkspace } from '../workspace/workspace';
import { createPictureStore } from './pictureStore';

const MOST_FILE_BYTES = 50 * 2 ** 20;

export const picturesOf = perWorkspace((workspace) => createPictureStore(workspace, graphics));

/** From the files, since a phone's photo picker would flatten a logo's transparency. Null when the user backs out. */
export const pickLogoFile = () =>
  pickDocument({ extensions: ['png', 'jpg', 'jpeg'], maxBytes: MOST_FILE_BYTES });
