import { bundledGuide } from '@/store/guideStore';
import { searchFormationTypes } from '../formationTypes';

function searchTypeIds(query: string): string[] {
  return searchFormationTypes(bundledGuide.types, query).map(type => type.id);
}

describe('searchFormationTypes', () => {
  it.each([
    ['LENTÍCULARIS', 'lenticularis'],
    ['mammatus', 'mamma'],
    ['kelvin helmholtz', 'fluctus'],
    ['mare’s tail', 'uncinus'],
    ['22 halo', '22-degree-halo'],
    ['stacked plates', 'lenticularis'],
    ['rainbow', 'rainbow'],
    ['  cumulus ', 'cumulus'],
  ])('ranks for %j the type %s first', (query, expectedId) => {
    expect(searchTypeIds(query)[0]).toBe(expectedId);
  });

  it('returns each type that shares an everyday name', () => {
    expect(searchTypeIds('mackerel sky')).toEqual(['altocumulus', 'cirrocumulus']);
  });

  it('keeps the order of the guide for an empty query', () => {
    expect(searchTypeIds('')).toEqual(bundledGuide.types.map(type => type.id));
  });

  it('treats pattern characters as text', () => {
    expect(searchTypeIds('c*s')).toEqual([]);
  });
});
