export const part = (id, spoken, shot = '') => ({ id, spoken, shot });

export const draftWith = (fields = {}) => ({
  language: 'english',
  seconds: 15,
  hooks: [part('h1', 'Hungry?'), part('h2', 'Rice is easy.')],
  chosenHook: 0,
  beats: [part('b1', 'Wash the rice.', 'A sink'), part('b2', 'Boil it for ten minutes.')],
  ending: part('e', 'Enjoy.'),
  title: 'Rice',
  description: 'How to cook it',
  hashtags: '#rice',
  ...fields,
});

/** Resolves once a store meets a condition. */
export const until = (store, holds) =>
  new Promise((resolve) => {
    const check = () => holds(store.get()) && resolve(stop());
    const stop = store.subscribe(check);
    check();
  });
