/** What a project's menu and its swipe both offer. */
export const PROJECT_ACTIONS = [
  { type: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { type: 'duplicate', label: 'Duplicate', icon: 'content-duplicate' },
  { type: 'delete', label: 'Delete', icon: 'trash-can-outline', isDestructive: true },
];
