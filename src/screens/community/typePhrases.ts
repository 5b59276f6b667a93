import type { FormationType } from '@/services/api/types';

type NamedType = Pick<FormationType, 'id' | 'name' | 'kind'>;

const IRREGULAR_PHRASES: Record<string, string> = {
  'anticrepuscular-rays': 'anticrepuscular rays',
  'banner-cloud': 'a banner cloud',
  'belt-of-venus': 'the Belt of Venus',
  'cap-cloud': 'a cap cloud',
  contrail: 'a contrail',
  'crepuscular-rays': 'crepuscular rays',
  distrail: 'a distrail',
  fog: 'fog or mist',
  'horseshoe-vortex': 'a horseshoe vortex',
  iridescence: 'iridescence',
  nacreous: 'nacreous cloud',
  noctilucent: 'noctilucent cloud',
  'upper-tangent-arc': 'an upper tangent arc',
};

/** The name as it stands in a sentence. A Latin cloud name has no article; an effect has one. */
export function getTypePhrase({ id, name, kind }: NamedType): string {
  return IRREGULAR_PHRASES[id] ?? (kind === 'optical' ? `a ${name.toLowerCase()}` : name);
}

export function formatQuestion(type: NamedType): string {
  return `${type.id.endsWith('-rays') ? 'Are these' : 'Is this'} ${getTypePhrase(type)}?`;
}
