export const PROJECTS_FOLDER = 'projects';

/** Everything a project holds lies in this folder and goes with it, but for a source that another still uses. */
export const projectFolder = (id: string): string => `${PROJECTS_FOLDER}/${id}`;
export const thumbnailPath = (id: string): string => `${projectFolder(id)}/thumbnail.jpg`;
export const captionsPath = (id: string): string => `${projectFolder(id)}/captions.json`;

/** Names a source that lies in another project's folder, so that a damaged record can be rebuilt. */
export const sourceLinkPath = (id: string): string => `${projectFolder(id)}/source.txt`;

export const EXTENSION = /\.\w{2,4}$/;

/** iOS chooses how to read a video by its extension. A `mark` tells a replacement from the source before it. */
export const sourcePath = (id: string, fileName: string, mark?: number): string =>
  `${projectFolder(id)}/video${mark ? `.${mark}` : ''}${EXTENSION.exec(fileName)?.[0].toLowerCase() ?? '.mp4'}`;

export const isSourceName = (name: string): boolean => name.startsWith('video.');
