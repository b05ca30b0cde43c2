import { z } from 'zod';

/** Whole milliseconds of the source. */
export const msSchema = z.int().nonnegative();
export const spanSchema = z.object({ startMs: msSchema, endMs: msSchema });

/** A part of the frame's width or height. */
export const shareSchema = z.number().min(0).max(1);
export const pointSchema = z.object({ x: shareSchema, y: shareSchema });

/** `#RRGGBB` or `#RRGGBBAA`. */
export const colourSchema = z.string().regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i);
