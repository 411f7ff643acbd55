import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { buildRotation, buildShift, buildTemplate } from './builders';
import { openTab, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

const template = buildTemplate({ start: '22:00', end: '07:00', breakMin: 60 });
const records = {
  templates: [template],
  rotations: [buildRotation({ days: [template.id, null] })],
  shifts: [buildShift(), buildShift({ date: '2027-04-07' })],
};

/** Returns the visible native views that accept a press or text. */
function listControls() {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      (element.type === 'TextInput' || element.props.onClick) &&
      !isHiddenFromAccessibility(element),
  );
}

function getRole({ type, props }) {
  return type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

it.each([
  { name: 'Welcome', isFreshInstall: true },
  { name: 'Onboarding', isFreshInstall: true, buttons: ['Get started'] },
  { name: 'Home with a snackbar', buttons: ['Add shift', 'Save'] },
  { name: 'Shift Editor', buttons: [/Next shift/, 'More pay options'] },
  { name: 'Payday', buttons: [/Next payday/] },
  { name: 'Payslip Editor', buttons: [/Next payday/, 'Add payslip'] },
  { name: 'Calendar', tab: 'Calendar' },
  { name: 'multi-select', tab: 'Calendar', buttons: ['Select'] },
  { name: 'Rotation Apply', tab: 'Calendar', buttons: ['Rotation'] },
  { name: 'Summary', tab: 'Summary' },
  { name: 'Year', tab: 'Summary', buttons: ['Year', 'April'] },
  { name: 'Year Settings', tab: 'Summary', buttons: ['Year', 'Set an annual limit'] },
  { name: 'Workplaces', tab: 'Work' },
  { name: 'Workplace Editor', tab: 'Work', buttons: ['Hospital'] },
  { name: 'the day dialog', tab: 'Work', buttons: ['Hospital', 'Closing day'] },
  { name: 'Templates', tab: 'Work', section: 'Templates' },
  { name: 'Template Editor', tab: 'Work', section: 'Templates', buttons: ['Day'] },
  { name: 'Rotations', tab: 'Work', section: 'Rotations' },
  { name: 'Rotation Editor', tab: 'Work', section: 'Rotations', buttons: ['Ward rotation'] },
  { name: 'Settings', tab: 'Settings' },
  { name: 'a choice dialog', tab: 'Settings', buttons: ['Theme'] },
  { name: 'Export', tab: 'Settings', buttons: ['Export & backup'] },
])(
  'gives every control of $name a role and a name',
  async ({ isFreshInstall, tab, section, buttons = [] }) => {
    await renderApp({ ...records, isFreshInstall });
    if (tab) await openTab(tab);
    if (section) await pressControl('radio', section);
    for (const button of buttons) await pressButton(button);

    const controls = listControls();

    expect(controls.length).toBeGreaterThan(1);
    for (const control of controls) {
      expect(getRole(control)).toBeDefined();
      expect(control).toHaveAccessibleName(/[\p{L}\d]/u);
    }
  },
);
