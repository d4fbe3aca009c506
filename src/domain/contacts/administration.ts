import { AREAS, type AreaId } from '../geo/areas';
import type { EmergencyContact } from './emergencyContact';

/** Groups the administration's contacts: `homeAreaId` first, then district-wide, then the other areas. */
export function groupAdministrationByArea(
  contacts: EmergencyContact[],
  homeAreaId: AreaId | null,
) {
  const areaIds = new Set([homeAreaId, null, ...AREAS.map(area => area.id)]);
  return [...areaIds]
    .map(areaId => ({
      areaId,
      contacts: contacts.filter(
        ({ type, area }) => type === 'admin' && area === areaId,
      ),
    }))
    .filter(group => group.contacts.length > 0);
}
