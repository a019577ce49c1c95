import { useLocalSearchParams } from 'expo-router';

import { AlbumDetail } from '@/components/album/AlbumDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useAlbum } from '@/hooks/useAlbums';

export default function AlbumScreen() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  const query = useAlbum(albumId);
  return (
    <QueryScreen title="Album" fallbackHref="/photos" query={query}>
      {(album) => <AlbumDetail album={album} />}
    </QueryScreen>
  );
}
