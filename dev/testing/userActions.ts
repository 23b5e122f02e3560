import {screen, userEvent} from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', {name}));
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function requestCode(email: string): Promise<void> {
  await fillField('Seu e-mail', email);
  await pressButton('Receber código');
}

export async function enterCode(code: string): Promise<void> {
  await fillField('Código de 6 dígitos', code);
}
