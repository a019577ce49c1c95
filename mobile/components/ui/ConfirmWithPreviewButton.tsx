import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type ConfirmWithPreviewButtonProps<Preview> = {
  label: string;
  preview: UseMutationResult<Preview, Error, void>;
  title: string;
  getMessage: (preview: Preview) => string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
};

/** Asks the server what a destructive action would do, then shows that or the refusal. */
export function ConfirmWithPreviewButton<Preview>({
  label,
  preview,
  getMessage,
  ...dialogProps
}: ConfirmWithPreviewButtonProps<Preview>) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={label}
        isLoading={preview.isPending}
        onPress={() => preview.mutate(undefined, { onSuccess: () => setIsConfirming(true) })}
      />
      {preview.isError && <Banner tone="warning" title={getErrorMessage(preview.error)} />}
      <ConfirmDialog
        isOpen={isConfirming}
        message={preview.isSuccess ? getMessage(preview.data) : ''}
        onClose={() => setIsConfirming(false)}
        {...dialogProps}
      />
    </>
  );
}
