import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** The players that screens hold now, oldest first. */
export const players = [];

function createPlayer(uri, setup) {
  const events = new EventEmitter();
  const setPlaying = (isPlaying) => {
    player.playing = isPlaying;
    setImmediate(() => events.emit('playingChange', { isPlaying }));
  };
  const player = {
    uri,
    currentTime: 0,
    playing: false,
    status: 'readyToPlay',
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    fail() {
      player.status = 'error';
      events.emit('statusChange', { status: 'error' });
    },
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  setup?.(player);
  return player;
}

/** As on a phone, a player throws on any use once its screen has gone. */
export function useVideoPlayer(uri, setup) {
  const { proxy, revoke } = useMemo(() => Proxy.revocable(createPlayer(uri, setup), {}), [uri]);
  useEffect(() => {
    players.push(proxy);
    return () => {
      players.splice(players.indexOf(proxy), 1);
      revoke();
    };
  }, [proxy, revoke]);
  return proxy;
}

export const VideoView = () => <View testID="video" />;
