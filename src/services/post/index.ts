/** The title, description, hashtags and chapters to post a video with. */
export { chaptersText, LONG_VIDEO_MS } from './chapters';
export { postOfScript, writePost } from './writePost';
