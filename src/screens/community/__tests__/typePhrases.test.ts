import { bundledGuide } from '@/store/guideStore';
import { formatQuestion } from '../typePhrases';

describe('formatQuestion', () => {
  it.each([
    ['altocumulus', 'Is this Altocumulus?'],
    ['22-degree-halo', 'Is this a 22° halo?'],
    ['contrail', 'Is this a contrail?'],
    ['crepuscular-rays', 'Are these crepuscular rays?'],
  ])('asks about %s with "%s"', (typeId, expectedQuestion) => {
    const type = bundledGuide.types.find(({ id }) => id === typeId)!;

    expect(formatQuestion(type)).toBe(expectedQuestion);
  });
});
