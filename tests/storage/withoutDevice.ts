// Import this before the services: it replaces the modules that need a phone.

const VIDEO = { durationMs: 4000, width: 360, height: 640, frameRate: 30, hasAudio: true, startMs: 0 };

jest.doMock('@/services/projects/pickVideos', () => ({}));
jest.doMock('@/services/google/google', () => ({}));
jest.doMock('@/services/media/engine', () => ({
  media: { probe: async () => VIDEO, thumbnail: async () => Buffer.from('a thumbnail') },
}));
