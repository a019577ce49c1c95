import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { Button } from './Button';

type CopyButtonProps = { label: string; text: string; variant?: 'primary' | 'secondary' | 'link' };

/** Copies `text` and confirms in its own label, which stays visible inside a sheet. */
export function CopyButton({ label, text, variant }: CopyButtonProps) {
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  async function copyText() {
    if (await setStringAsync(text)) setCopiedText(text);
  }

  return (
    <Button
      variant={variant}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={isCopied ? 'Copied' : label}
      onPress={copyText}
    />
  );
}
