import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { TextPromptSheet } from './TextPromptSheet';

function SheetHost({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer>
      <PortalProvider>{children}</PortalProvider>
    </NavigationContainer>
  );
}

function buildPrompt(title: string) {
  return (
    <TextPromptSheet
      key={title}
      title={title}
      label={`${title} name`}
      submitLabel="Save"
      maxLength={20}
      onSubmit={jest.fn()}
      onClose={jest.fn()}
    />
  );
}

async function renderSheets(sheets: ReactNode[]) {
  render(<>{sheets}</>, { wrapper: SheetHost });
  await screen.findAllByRole('heading');
}

test('a sheet that replaces another does not inherit its state', async () => {
  await renderSheets([buildPrompt('Folder')]);
  fireEvent.changeText(screen.getByLabelText('Folder name'), 'Sundays');
  screen.rerender(<>{[buildPrompt('Series')]}</>);
  expect(screen.getByLabelText('Series name')).toHaveDisplayValue('');
});

test('a sheet keeps its state when the sheet below it closes', async () => {
  await renderSheets([buildPrompt('Folder'), buildPrompt('Series')]);
  fireEvent.changeText(screen.getByLabelText('Series name'), 'Romans');
  screen.rerender(<>{[buildPrompt('Series')]}</>);
  expect(screen.getByLabelText('Series name')).toHaveDisplayValue('Romans');
});

test('screen readers reach only the top one of two modal sheets', async () => {
  await renderSheets([buildPrompt('Folder'), buildPrompt('Series')]);
  expect(screen.getByRole('heading')).toHaveTextContent('Series');
});

test('screen readers reach a modal sheet again once the sheet above it closes', async () => {
  await renderSheets([buildPrompt('Folder'), buildPrompt('Series')]);
  screen.rerender(<>{[buildPrompt('Folder')]}</>);
  expect(screen.getByRole('heading')).toHaveTextContent('Folder');
});
