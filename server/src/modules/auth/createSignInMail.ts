import type {Locale} from '../../i18n/locale.js';
import type {Mail} from '../../mail/mailer.js';

export const CODE_LIFETIME_MINUTES = 10;

export function createSignInMail(
  email: string,
  code: string,
  locale: Locale,
): Mail {
  const content: Record<Locale, Omit<Mail, 'to'>> = {
    pt: {
      subject: `${code} é o seu código do Matinê`,
      text: `Seu código para entrar no Matinê é ${code}.\n\nEle vale por ${CODE_LIFETIME_MINUTES} minutos. Se não foi você que pediu, é só ignorar este e-mail.`,
    },
    en: {
      subject: `${code} is your Matinê code`,
      text: `Your code to sign in to Matinê is ${code}.\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    },
    es: {
      subject: `${code} es tu código de Matinê`,
      text: `Tu código para entrar en Matinê es ${code}.\n\nEs válido por ${CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.`,
    },
  };
  return {to: email, ...content[locale]};
}
