import type { IconName } from '@/components/ui/Icon';
import type { Role } from '@/services/api/generated';

type RoleDetail = {
  label: string;
  description: string;
  icon: IconName;
  tone: 'primary' | 'success' | 'warning';
};

export const roleDetails: Record<Role, RoleDetail> = {
  admin: {
    label: 'Admin',
    description: 'Manages people, properties and everyone’s stays',
    icon: 'shield-checkmark',
    tone: 'primary',
  },
  propertyAdmin: {
    label: 'Property admin',
    description: 'Manages a property’s booking rules, guides and contacts',
    icon: 'key',
    tone: 'warning',
  },
  financialAdmin: {
    label: 'Financial admin',
    description: 'Sets rates and records payments',
    icon: 'wallet',
    tone: 'success',
  },
};
