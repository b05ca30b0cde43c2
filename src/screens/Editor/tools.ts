/** The tools of the plain job, always in view. */
export const CAPTION_TOOLS = ['text', 'timing', 'style', 'position', 'box'] as const;
/** On a phone these wait behind More. */
export const VIDEO_TOOLS = ['cut', 'shape', 'titles', 'logo', 'languages', 'sound'] as const;
export type Tool = (typeof CAPTION_TOOLS)[number] | (typeof VIDEO_TOOLS)[number] | 'more';

export const STYLE_SECTIONS = [
  'presets',
  'smart',
  'saved',
  'animation',
  'colours',
  'size',
  'fonts',
  'emphasis',
] as const;
export type StyleSection = (typeof STYLE_SECTIONS)[number];

export const TOOL_ICONS = {
  text: 'text',
  timing: 'time',
  style: 'color-palette',
  position: 'move',
  box: 'scan',
  more: 'grid',
  cut: 'cut',
  shape: 'crop',
  titles: 'pricetag',
  logo: 'image',
  languages: 'language',
  sound: 'volume-high',
} as const satisfies Record<Tool, string>;

/** The tools for which a phone gives room to the timeline. */
export const needsTimeline = (tool: Tool): boolean => ['text', 'timing', 'cut', 'titles'].includes(tool);
