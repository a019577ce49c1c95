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

/** Uploads the image `content` and returns its storage key. */
export async function uploadImage(uploader: Account, content: Uint8Array): Promise<string> {
  const files = [new File([new Uint8Array(content)], 'photo')];
  const { data: uploads } = await api.uploadMedia({ auth: uploader.token, body: { files } });
  return uploads.items[0].storageKey;
}

/** Uploads the image `content` and adds it to `album`. */
export async function addPhoto(
  album: api.Album,
  uploader: Account,
  content: Uint8Array,
): Promise<api.Photo> {
  const storageKey = await uploadImage(uploader, content);
  const { data: photo } = await api.addPhoto({
    auth: uploader.token,
    path: { albumId: album.id },
    body: { storageKey },
  });
  return photo;
}
