import { getLevelParameters } from '@/domain/practice/levels';
import { createFeedSchedule } from '@/domain/tasks/feed';
import { forEachSeed } from '@test/property';

import { drawPosts } from '../posts';

const createSchedule = (seed) => createFeedSchedule(seed, getLevelParameters('feed', 10));

it('repeats no text among the 111 posts of level 10', () => {
  forEachSeed((seed) => {
    const texts = drawPosts(seed, createSchedule(seed)).map((post) => post.text);
    expect(new Set(texts).size).toBe(111);
  }, 50);
});

it('gives the bookmark icon to the targets only', () => {
  forEachSeed((seed) => {
    const trials = createSchedule(seed);
    expect(drawPosts(seed, trials).map((post) => post.icon === 'bookmark')).toEqual(
      trials.map((trial) => trial.stimulusType === 'target'),
    );
  }, 50);
});

it('gives adjacent posts different sources', () => {
  forEachSeed((seed) => {
    const names = drawPosts(seed, createSchedule(seed)).map((post) => post.name);
    expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
  }, 50);
});
