import * as api from '@/services/api/generated';

import { createGroupWithProperty, type Account } from './builders';

/** Creates a group whose admin has made the empty album "Midsummer". */
export async function createGroupWithAlbum() {
  const fixture = await createGroupWithProperty();
  const { data: album } = await api.createAlbum({
    auth: fixture.admin.token,
    path: { groupId: fixture.group.id },
    body: { title: 'Midsummer', year: 2027 },
  });
  return { ...fixture, album };
}

/** Uploads the image `content` and adds it to `album`. */
export async function addPhoto(
  album: api.Album,
  uploader: Account,
  content: Uint8Array,
): Promise<api.Photo> {
  const auth = uploader.token;
  const files = [new File([new Uint8Array(content)], 'photo')];
  const { data: uploads } = await api.uploadMedia({ auth, body: { files } });
  const { storageKey } = uploads.items[0];
  const { data: photo } = await api.addPhoto({
    auth,
    path: { albumId: album.id },
    body: { storageKey },
  });
  return photo;
}
