import { foldText } from '@/lib/text';

import type { IconName } from './Icon';

/** Patterns match folded Swedish and English room names. The first match wins. */
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/tvatt|laundry/, 'washing-machine'],
  [/kok|kitchen/, 'countertop-outline'],
  [/bad|dusch|bath|shower/, 'bathtub-outline'],
  [/toa|\bwc\b|toilet/, 'toilet'],
  [/barn|kid|nursery/, 'teddy-bear'],
  [/sov|gast|bed|guest/, 'bed-outline'],
  [/vardag|allrum|salong|living|lounge/, 'sofa-outline'],
  [/matsal|matrum|dining/, 'table-chair'],
  [/hall|entre|entrance/, 'door'],
  [/kontor|arbets|office|study/, 'desk'],
  [/kallar|basement|cellar/, 'stairs-down'],
  [/vind|loft|attic/, 'stairs-up'],
  [/garage|carport/, 'garage-variant'],
  [/balkong|altan|terra|balcony|deck/, 'balcony'],
  [/tradgard|utomhus|tomt|garden|outdoor/, 'tree-outline'],
];

export function getRoomIcon(roomName: string): IconName {
  const foldedName = foldText(roomName);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(foldedName))?.[1] ?? 'floor-plan';
}
