/** The icon of each category of template. */
export const CATEGORY_ICONS = {
  planting: 'sprout-outline',
  input: 'water-outline',
  harvest: 'barley',
  scouting: 'bug-outline',
  soil: 'shovel',
  safety: 'shield-check-outline',
  compliance: 'clipboard-check-outline',
  employee: 'account-hard-hat-outline',
  equipment: 'tractor',
  chemical: 'flask-outline',
  insurance: 'umbrella-outline',
  custom: 'file-document-outline',
};
