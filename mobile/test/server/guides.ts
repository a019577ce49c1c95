import { randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';

import { uploadImage } from './albums';
import { createGroupWithProperty } from './builders';

/** Creates a group with the guide "Check-in", whose second step has the photo `imageContent`. */
export async function createGroupWithGuide(imageContent: Uint8Array) {
  const fixture = await createGroupWithProperty();
  const photoKey = await uploadImage(fixture.admin, imageContent);
  const steps = [
    { id: randomUUID(), text: 'Unlock the door.' },
    { id: randomUUID(), text: 'Turn on the water.', photoKey },
  ];
  const { data: guide } = await api.createGuide({
    auth: fixture.admin.token,
    path: { propertyId: fixture.property.id },
    body: { kind: 'checkin', title: 'Check-in', steps },
  });
  return { ...fixture, guide };
}
