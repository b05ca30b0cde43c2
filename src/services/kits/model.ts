import { z } from 'zod';
import { logoSchema, titleSchema } from '@/captions/branding/schema';
import { changeLook } from '@/captions/edits/look';
import { colourSchema } from '@/captions/fields';
import {
  carryLayout,
  DEFAULT_LAYOUTS,
  frameAspect,
  layoutOf,
  layoutSchema,
  withLayout,
} from '@/captions/layouts';
import type { Captions, Size } from '@/captions/model';
import { type CaptionStyle, captionStyleSchema } from '@/captions/styles/schema';
import { type Aspect, ASPECTS } from '@/captions/aspect';
import { NO_VOICE, voiceSchema } from '../scripts/model';
import type { Format } from '../storage/format';

export const MOST_COLOURS = 8;

/** All that makes a video look and sound like one client's. A project takes copies, so a kit can go at any time. */
const kitSchema = z.object({
  id: z.string(),
  name: z.string(),
  style: captionStyleSchema,
  /** For each aspect of video that the kit has been saved from. */
  layouts: z.partialRecord(z.enum(ASPECTS), layoutSchema),
  /** What a new title starts as. */
  title: titleSchema.pick({ preset: true, color: true }).optional(),
  logo: logoSchema.optional(),
  /** Offered first wherever a colour is chosen. */
  colours: z.array(colourSchema),
  /** For the script writer. Its glossary also guides transcription and translation. */
  voice: voiceSchema,
  updatedAt: z.iso.datetime(),
});
export type Kit = z.infer<typeof kitSchema>;

const coloursOf = ({ color, highlight, background }: CaptionStyle) =>
  [color, highlight, background].flatMap((each) => each?.slice(0, 7).toLowerCase() ?? []);

export const kitOfStyle = (style: CaptionStyle): Kit => ({
  id: style.id,
  name: style.name,
  style,
  layouts: {},
  colours: [...new Set(coloursOf(style))],
  voice: NO_VOICE,
  updatedAt: new Date(0).toISOString(),
});

/** Version 1 was a saved style. */
export const KIT_FORMAT: Format<Kit> = {
  schema: kitSchema,
  migrations: [(style) => kitOfStyle(style as CaptionStyle)],
};

/** The kit with a project's look. Its voice, and its layouts for other aspects, stay. */
export function withLookOf(kit: Kit, captions: Captions, video: Size): Kit {
  const first = captions.titles?.[0];
  const title = first ? { preset: first.preset, color: first.color } : kit.title;
  const { style } = captions.look;
  const used = [...coloursOf(style), ...(title?.color ? [title.color.toLowerCase()] : [])];
  return {
    ...kit,
    style,
    layouts: { ...kit.layouts, [frameAspect(captions, video)]: layoutOf(captions) },
    title,
    logo: captions.logo,
    colours: [...new Set([...kit.colours, ...used])].slice(0, MOST_COLOURS),
  };
}

function layoutFor({ layouts }: Kit, aspect: Aspect) {
  const known = layouts[aspect] ? aspect : ASPECTS.find((each) => layouts[each]);
  return known && carryLayout(layouts[known] ?? DEFAULT_LAYOUTS[known], known, aspect);
}

/** The document in the kit's look. A logo that came with the kit before it does not stay on. */
export function withKit(captions: Captions, kit: Kit, video: Size, before?: Kit): Captions {
  const layout = layoutFor(kit, frameAspect(captions, video));
  const placed = layout ? withLayout(captions, layout) : captions;
  const ownLogo = captions.logo?.imageId === before?.logo?.imageId ? undefined : captions.logo;
  return {
    ...changeLook(placed, null, 'style', () => kit.style),
    logo: kit.logo ?? ownLogo,
    titles: captions.titles?.map((title) =>
      title.preset === kit.title?.preset ? { ...title, color: kit.title.color } : title,
    ),
  };
}
