import './withoutDevice';
import { emphasise, newLogo, newTitle } from '@/captions/branding';
import { DEFAULT_LAYOUTS, withLayout } from '@/captions/layouts';
import { captionsOf } from '@/captions/testing/captions';
import { picturePath } from '@/services/pictures/files';
import { pictureRecordsOf } from '@/services/pictures/pictureStore';
import { captionSessionsOf } from '@/services/projects/captionSession';
import { projectsOf } from '@/services/projects/projects';

const imageId = '0123456789abcdef.png';
const centre = { x: 0.4, y: 0.5 };

function withEveryPart() {
  const plain = captionsOf([['හරි', 1000, 1900]]);
  const [{ id, words }] = plain.segments;
  const entry = {
    startMs: 1000,
    endMs: 1900,
    text: 'Right',
    from: words[0].id,
    to: words[0].id,
    edited: true,
  };
  return {
    ...withLayout(emphasise(plain, id, words[0].id, { emoji: '🔥' }), {
      ...DEFAULT_LAYOUTS.portrait,
      wordsPerCaption: 2,
    }),
    gaps: [{ startMs: 2000, endMs: 3000, dropped: [{ startMs: 2000, endMs: 2500, text: 'Thanks' }] }],
    cuts: [{ id: 'cut', startMs: 0, endMs: 800, reason: 'trimStart' }],
    shape: { ratio: '1:1', fill: 'crop', centre, reframes: [{ startMs: 1000, endMs: 1900, centre }] },
    sound: { level: true },
    backdrop: { color: '#0F2A33', photos: [{ imageId, aspect: 1, startMs: 0 }] },
    titles: [newTitle({ text: 'Sale' }, 4000)],
    logo: newLogo({ imageId, aspect: 1 }),
    tracks: [{ id: 'en', agreed: true, entries: [entry] }],
    show: { main: 'spoken', second: 'en' },
  };
}

/** A project that shares another's source, with every part that a document can have, and earlier captions. */
export async function addClip(workspace, originId) {
  await workspace.files.write(picturePath(imageId), 'a logo');
  await pictureRecordsOf(workspace).put({ id: imageId, addedAt: 1 });
  const { id } = await projectsOf(workspace).addFrom(
    originId,
    { name: 'Clip' },
    captionsOf([['typed', 0, 900]]),
  );
  const session = await captionSessionsOf(workspace).open(id);
  session.edit(withEveryPart, { replaces: 'import' });
  await session.flush();
  if (!session.isSaved()) throw session.get().saveError;
}
