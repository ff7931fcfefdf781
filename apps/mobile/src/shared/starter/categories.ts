import type { Section } from '@termite/domain';
import { CONDITIONS, FURTHER_INSPECTION } from './conditionWordings';
import { DRYWOOD, FUNGUS, OTHER_PESTS, SUBTERRANEAN, type StarterWording } from './pestWordings';

/** Names from MaterialCommunityIcons. Stored categories hold them, so none may be taken away. */
export const CATEGORY_ICONS = [
  'bug',
  'grain',
  'mushroom',
  'bee',
  'water-alert',
  'eye-off',
  'spider',
  'rodent',
  'bird',
  'ladybug',
  'home-roof',
  'home-floor-negative-1',
  'garage',
  'fence',
  'pipe-leak',
  'air-filter',
  'tree',
  'hammer',
  'alert',
  'note-text',
] as const;

interface StarterCategory {
  name: string;
  iconKey: (typeof CATEGORY_ICONS)[number];
  section: Section;
  wordings: StarterWording[];
}

/** What a new inspector starts with. From then on they are the inspector's own records. */
export const STARTER_CATEGORIES: StarterCategory[] = [
  { name: 'Subterranean', iconKey: 'bug', section: 'I', wordings: SUBTERRANEAN },
  { name: 'Drywood', iconKey: 'grain', section: 'I', wordings: DRYWOOD },
  { name: 'Fungus / Dry rot', iconKey: 'mushroom', section: 'I', wordings: FUNGUS },
  { name: 'Other pests', iconKey: 'bee', section: 'I', wordings: OTHER_PESTS },
  { name: 'Conditions', iconKey: 'water-alert', section: 'II', wordings: CONDITIONS },
  { name: 'Further inspection', iconKey: 'eye-off', section: 'further', wordings: FURTHER_INSPECTION },
];
