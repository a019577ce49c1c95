export const entryTypeDetails = {
  payment: {
    label: 'Payment',
    icon: 'checkmark-circle',
    color: 'success',
    memberLabel: 'Paid by',
    noteHint: 'Optional, such as “bank transfer”.',
    createLabel: 'Record payment',
    createdMessage: 'Payment recorded',
  },
  charge: {
    label: 'Charge',
    icon: 'receipt',
    color: 'warning',
    memberLabel: 'Charged to',
    noteHint: 'Say what it is for.',
    createLabel: 'Add charge',
    createdMessage: 'Charge added',
  },
} as const;
