import { screen } from '@testing-library/react-native';

export const SEVERITY = {
  label: 'Severity',
  value: 'minor',
  options: [
    { value: 'minor', label: 'Minor' },
    { value: 'major', label: 'Major' },
  ],
};

/** The native view of that name, if one is mounted. */
export const hostView = (name: string) => screen.UNSAFE_root.findAll((node) => String(node.type) === name)[0];
