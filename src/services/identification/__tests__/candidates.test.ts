import { bundledGuide as guide } from '@/store/guideStore';
import { getCandidateTypes } from '../candidates';
import { getSunConflict, getSunElevationDegrees } from '../sun';

const LONDON = { lat: 51.5, lon: 0 };
const MIDSUMMER_NOON = { ...LONDON, takenAt: '2026-06-21T13:02:00+01:00' };
const MIDWINTER_NOON = { ...LONDON, takenAt: '2026-12-21T11:58:00+00:00' };

function createAnswers(typeIds: string[]) {
  const option = { label: '', description: '', imageTypeId: 'rainbow', nextFilter: { typeIds } };
  return [{ step: 1, option }];
}

describe('getSunElevationDegrees', () => {
  it.each([
    [MIDSUMMER_NOON, 90 - 51.5 + 23.44],
    [MIDWINTER_NOON, 90 - 51.5 - 23.44],
  ])('agrees with the solstice geometry at %j', (observation, expectedDegrees) => {
    expect(getSunElevationDegrees(observation)).toBeCloseTo(expectedDegrees, 0);
  });
});

describe('getSunConflict', () => {
  it.each([
    ['circumhorizon-arc', 40, 'The sun was too low for this: it needs 58°'],
    ['circumhorizon-arc', 57.5, null],
    ['circumzenithal-arc', 40, 'The sun was too high for this: it needs less than 32°'],
    ['circumzenithal-arc', 22, null],
    ['noctilucent', 10, 'The sun was too high for this: it needs at least 4° below the horizon'],
    [
      'noctilucent',
      -30,
      'The sun was too low for this: it needs no more than 16° below the horizon',
    ],
    ['noctilucent', -10, null],
    ['22-degree-halo', -30, null],
  ])('for %s with the sun at %d° returns %j', (typeId, elevationDegrees, expected) => {
    const type = guide.types.find(({ id }) => id === typeId)!;

    expect(getSunConflict(type, elevationDegrees)).toBe(expected);
  });
});

describe('getCandidateTypes', () => {
  const answers = createAnswers(['circumhorizon-arc', 'circumzenithal-arc', 'sundog']);

  it.each([
    [15, ['circumzenithal-arc', 'sundog', 'circumhorizon-arc']],
    [62, ['circumhorizon-arc', 'sundog', 'circumzenithal-arc']],
    [45, ['sundog', 'circumhorizon-arc', 'circumzenithal-arc']],
  ])('ranks the types that a sun at %d° rules out last', (elevationDegrees, expectedIds) => {
    const candidates = getCandidateTypes(guide, answers, elevationDegrees);

    expect(candidates.map(type => type.id)).toEqual(expectedIds);
  });

  it("keeps the answer's order when the elevation is unknown", () => {
    const candidates = getCandidateTypes(guide, answers, null);

    expect(candidates.map(type => type.id)).toEqual(answers[0]!.option.nextFilter.typeIds);
  });
});
