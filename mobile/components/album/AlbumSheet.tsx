import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import type { AlbumInput } from '@/services/api/generated';

const YEAR_RULES = {
  validate: (year: string) => /^\d{4}$/.test(year.trim()) || 'Enter the year with four digits.',
};

type AlbumSheetProps = {
  isOpen: boolean;
  /** The album to edit. Without it, the sheet starts a new one in the current year. */
  album?: AlbumInput;
  onSubmit: (input: AlbumInput) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for an album's title and year. */
export function AlbumSheet({ isOpen, album, onSubmit, onClose }: AlbumSheetProps) {
  const form = useForm({
    values: { title: album?.title ?? '', year: String(album?.year ?? new Date().getFullYear()) },
  });
  return (
    <FormSheet
      isOpen={isOpen}
      title={album ? 'Edit album' : 'New album'}
      submitLabel={album ? 'Save' : 'Create album'}
      form={form}
      onSubmit={({ title, year }) => onSubmit({ title, year: Number(year) })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Summer at the lake"
        autoFocus
        submitsForm
      />
      <FormTextField
        control={form.control}
        name="year"
        label="Year"
        rules={YEAR_RULES}
        inputMode="numeric"
        submitsForm
      />
    </FormSheet>
  );
}
