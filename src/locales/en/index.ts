import account from './account.json';
import backup from './backup.json';
import browser from './browser.json';
import branding from './branding.json';
import common from './common.json';
import cuts from './cuts.json';
import deviceCheck from './deviceCheck.json';
import earlier from './earlier.json';
import editor from './editor.json';
import exportMessages from './exports.json';
import fonts from './fonts.json';
import google from './google.json';
import home from './home.json';
import invoices from './invoices.json';
import kits from './kits.json';
import makeVideo from './makeVideo.json';
import media from './media.json';
import pictures from './pictures.json';
import post from './post.json';
import queue from './queue.json';
import recording from './recording.json';
import replaceVideo from './replaceVideo.json';
import scripts from './scripts.json';
import styles from './styles.json';
import subtitles from './subtitles.json';
import tools from './tools.json';
import tracks from './tracks.json';
import transcript from './transcript.json';
import transcription from './transcription.json';

export const en = {
  account,
  backup,
  browser,
  branding,
  common,
  cuts,
  deviceCheck,
  earlier,
  editor,
  exports: exportMessages,
  fonts,
  google,
  home,
  invoices,
  kits,
  makeVideo,
  media,
  post,
  pictures,
  queue,
  recording,
  replaceVideo,
  scripts,
  styles,
  subtitles,
  tools,
  tracks,
  transcript,
  transcription,
};
