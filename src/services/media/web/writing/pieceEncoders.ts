import { clamp } from '@/utils/numbers';
import type { Drawings, PieceEncoder } from '../../burnIn/types';
import type { ExportPlan, Frame, Piece, SourceFrames } from '../../plan';
import { fingerprintOf } from '../../plan/fingerprints';
import type { Watch } from '../../types';
import { footagePainter, type Layout } from '../picture/footagePainter';
import { blend, fillerOf, type Picture } from '../picture/yuv';
import { isInterlaced } from '../reading/avc';
import { openFootage } from '../reading/footage';
import type { Source } from '../reading/probe';
import { findConfigs } from './h264';
import { writePictures } from './writePictures';

/** What lies under one piece's layers. */
interface OpenGround {
  painterOf: (picture: Picture) => (frame: Frame) => Promise<void> | void;
  close?: () => Promise<void>;
}

/** A software encoder uses about one core, so several share the video. Each holds frames in memory. */
const softwareLanes = ({ width, height }: VideoEncoderConfig) =>
  clamp(navigator.hardwareConcurrency, 1, width * height > 4e6 ? 2 : 4);

async function groundOpener(source: Source, { ground, output }: ExportPlan, listed: () => SourceFrames) {
  const { video } = source;
  if (ground.kind !== 'footage' || !video) {
    const fill = fillerOf(ground.kind === 'colour' ? ground.color : '#000000');
    return (): OpenGround => ({ painterOf: (picture) => () => fill(picture) });
  }
  const layout: Layout = {
    source: source.info,
    stored: { width: await video.getCodedWidth(), height: await video.getCodedHeight() },
    interlaced: await isInterlaced(video),
    content: output.picture,
    area: ground.area,
    blurred: ground.blurred,
  };
  return (): OpenGround => {
    const footage = openFootage(source, video, listed());
    return {
      close: footage.close,
      painterOf(picture) {
        const paint = footagePainter(picture, layout);
        return async ({ sourceUs, crop }) => paint(await footage.at(sourceUs), crop);
      },
    };
  };
}

function layerPainter(picture: Picture, { stills, sprites }: Drawings) {
  let sprite: { key: string; rgba: Uint8Array } | undefined;
  return (timeMs: number) => {
    for (const { startMs, endMs, pixels, rect } of stills)
      if (startMs <= timeMs && timeMs < endMs) blend(picture, pixels, rect);
    const key = sprites.keyAt(timeMs);
    if (key === null) return;
    if (key !== sprite?.key) sprite = { key, rgba: sprites.render(timeMs) };
    blend(picture, sprite.rgba, sprites.rect);
  };
}

async function encodePiece(
  config: VideoEncoderConfig,
  ground: OpenGround,
  piece: Piece,
  drawings: Drawings,
  watch: Watch,
) {
  const times = [...piece.frames.map(({ outputUs }) => outputUs), piece.endUs].map(
    (us) => (us - piece.startUs) / 1e6,
  );
  function painterOf(picture: Picture) {
    const [paintGround, paintLayers] = [ground.painterOf(picture), layerPainter(picture, drawings)];
    return async (index: number) => {
      const frame = piece.frames[index]!;
      await paintGround(frame);
      paintLayers(frame.layerMs);
    };
  }
  return writePictures(config, times, painterOf, watch).finally(ground.close);
}

/** The hardware H.264 encoder if there is one, then the software one. `listed` gives the source's frames. */
export async function pieceEncoders(
  source: Source,
  plan: ExportPlan,
  listed: () => SourceFrames,
): Promise<PieceEncoder[]> {
  if (plan.ground.kind === 'transparent') return [];
  const openGround = await groundOpener(source, plan, listed);
  return (await findConfigs(plan.output)).map((config) => {
    const hardware = config.hardwareAcceleration === 'prefer-hardware';
    return {
      // A newer browser may write other parameters, which the kept pieces would not match.
      id: `${config.hardwareAcceleration} ${config.codec} ${fingerprintOf(navigator.userAgent)}`,
      lanes: hardware ? 1 : softwareLanes(config),
      hardware,
      lastResort: false,
      encode: (piece, drawings, watch) => encodePiece(config, openGround(), piece, drawings, watch),
    };
  });
}
