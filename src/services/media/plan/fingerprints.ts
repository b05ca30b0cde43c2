import MurmurHash3 from 'imurmurhash';
import { appearanceOf, layersWithin } from '@/captions/layers';
import type { Span } from '@/captions/model';
import { fontsNeededBy } from '@/rendering/fontNeeds';
import type { ExportPlan } from './exportPlan';

/** Raise this when the same plan comes out differently, so that pieces kept by an older app are not reused. */
const LOOK_VERSION = 1;

/** Equal data gives equal text. The data's objects must be built in one order. */
export function fingerprintOf(data: unknown): string {
  const text = JSON.stringify(data);
  return [1, 2].map((seed) => MurmurHash3(text, seed).result().toString(16).padStart(8, '0')).join('');
}

/** What decides the pixels of a span of the output, but for which frames of the source it shows. */
export function pictureOf(plan: ExportPlan, span: Span): unknown {
  const { ground, layers } = plan;
  const assets = [
    ...fontsNeededBy(layersWithin(layers, span)),
    ...(layers.logo ? [layers.logo.imageId] : []),
  ];
  return [
    plan.sourceId,
    plan.output,
    ground.kind === 'footage' ? [ground.area, ground.blurred] : ground.kind === 'colour' && ground.color,
    appearanceOf(layers, span),
    assets.map((id) => [id, plan.has(id) || false]),
  ];
}

export const pieceFingerprint = (plan: ExportPlan, span: Span, frames: unknown): string =>
  fingerprintOf([LOOK_VERSION, pictureOf(plan, span), frames]);

/** An export is out of date once its project's fingerprint differs from the one that it was made with. */
export function exportFingerprint(plan: ExportPlan): string {
  const { ground, sound } = plan;
  const shape = ground.kind === 'footage' && ground.shape?.fill === 'crop' ? ground.shape : undefined;
  return fingerprintOf([
    pictureOf(plan, { startMs: 0, endMs: plan.durationMs }),
    plan.ranges.map(({ startMs, endMs }) => [startMs, endMs]),
    shape && [shape.centre.x, shape.centre.y],
    shape?.reframes?.map(({ startMs, endMs, centre }) => [startMs, endMs, centre.x, centre.y]) ?? [],
    ground.kind === 'colour' && ground.slides.filter(({ imageId }) => plan.has(imageId)),
    sound && [sound.level ?? false, sound.track],
  ]);
}
