import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { Tone } from '@/theme';

import {
  ContentMenuOverlays,
  type ContentActions,
  type ContentOverlay,
} from './ContentMenuOverlays';

type ContentMenuProps = ContentActions & { tone?: Tone };

/** The overflow button of a post, photo or comment. Someone else's item offers Report and Block. */
export function ContentMenu({ tone = 'muted', ...actions }: ContentMenuProps) {
  const [openOverlay, setOpenOverlay] = useState<ContentOverlay>();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        label={`Options for ${actions.author.displayName}’s ${actions.target.targetType}`}
        tone={tone}
        onPress={() => setOpenOverlay('menu')}
      />
      {/* Every row of a list has a menu, so its overlays are mounted on first use. */}
      {openOverlay && (
        <ContentMenuOverlays
          openOverlay={openOverlay}
          onOverlayChange={setOpenOverlay}
          {...actions}
        />
      )}
    </>
  );
}
