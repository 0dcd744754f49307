import type { Request } from 'express';

const en = {
  language: 'en',
  signIn: 'Sign in',
  intro: 'We will email you a code. A new address gets a new account; a crew shares one.',
  email: 'Email address',
  sendCode: 'Send code',
  privacy: 'Your address is used only to sign you in. You can delete the account in Settings.',
  checkMail: 'Check your email',
  sentTo: (email: string, minutes: number) =>
    `We sent a code to ${email}. It lasts ${minutes} minutes.`,
  code: 'Code',
  sendAnother: 'Send a new code',
  otherAddress: 'Use another address',
  badEmail: 'Enter an address like name@example.org.',
  badCode: (digits: number) => `The code has ${digits} digits.`,
  wrongCode: (triesLeft: number) =>
    `That is not the code in our latest email. Tries left:\u00a0${triesLeft}.`,
  spentCode: 'That code has expired or was used up. Send yourself a new one.',
  tooMany: (minutes: number) => `Too many attempts. Try again in ${minutes} min.`,
  mailFailed: 'The email could not be sent. Check the address, or try again later.',
  badLink: 'This sign-in link does not work',
  badLinkAdvice:
    'Close this window and sign in from Settings in Stemtally. If this page comes back, check the server address there.',
  mailSubject: 'Your Stemtally sign-in code',
  mailText: (code: string, minutes: number) =>
    `Your code to sign in to Stemtally:\n\n${code}\n\nIt works once and lasts ${minutes} minutes.\nIf neither you nor your crew asked for it, ignore this email.\n`,
};
export type Texts = typeof en;

const es: Texts = {
  language: 'es',
  signIn: 'Iniciar sesión',
  intro:
    'Le enviaremos un código por correo. Una dirección nueva crea una cuenta; la cuadrilla comparte una sola.',
  email: 'Correo electrónico',
  sendCode: 'Enviar código',
  privacy: 'Su dirección solo se usa para iniciar sesión. Puede eliminar la cuenta en Ajustes.',
  checkMail: 'Revise su correo',
  sentTo: (email, minutes) => `Enviamos un código a ${email}. Vence en ${minutes} minutos.`,
  code: 'Código',
  sendAnother: 'Enviar otro código',
  otherAddress: 'Usar otra dirección',
  badEmail: 'Escriba una dirección como nombre@example.org.',
  badCode: (digits) => `El código tiene ${digits} dígitos.`,
  wrongCode: (triesLeft) =>
    `Ese no es el código de nuestro último correo. Intentos restantes:\u00a0${triesLeft}.`,
  spentCode: 'Ese código venció o ya no tiene intentos. Pida uno nuevo.',
  tooMany: (minutes) => `Demasiados intentos. Reintente en ${minutes} min.`,
  mailFailed: 'No se pudo enviar el correo. Revise la dirección o reintente más tarde.',
  badLink: 'Este enlace de acceso no funciona',
  badLinkAdvice:
    'Cierre esta ventana e inicie sesión desde Ajustes en Stemtally. Si vuelve a ver esta página, revise allí la dirección del servidor.',
  mailSubject: 'Su código de acceso a Stemtally',
  mailText: (code, minutes) =>
    `Su código para iniciar sesión en Stemtally:\n\n${code}\n\nSirve una sola vez y vence en ${minutes} minutos.\nSi ni usted ni su cuadrilla lo pidieron, ignore este correo.\n`,
};

const pt: Texts = {
  language: 'pt',
  signIn: 'Entrar',
  intro:
    'Vamos enviar um código por e-mail. Um endereço novo cria uma conta; a equipe compartilha uma só.',
  email: 'Endereço de e-mail',
  sendCode: 'Enviar código',
  privacy: 'Seu endereço só é usado para entrar. Você pode excluir a conta em Ajustes.',
  checkMail: 'Confira seu e-mail',
  sentTo: (email, minutes) => `Enviamos um código para ${email}. Ele vale por ${minutes} minutos.`,
  code: 'Código',
  sendAnother: 'Enviar outro código',
  otherAddress: 'Usar outro endereço',
  badEmail: 'Digite um endereço como nome@example.org.',
  badCode: (digits) => `O código tem ${digits} dígitos.`,
  wrongCode: (triesLeft) =>
    `Esse não é o código do nosso último e-mail. Tentativas restantes:\u00a0${triesLeft}.`,
  spentCode: 'Esse código expirou ou não tem mais tentativas. Peça um novo.',
  tooMany: (minutes) => `Muitas tentativas. Tente de novo em ${minutes} min.`,
  mailFailed: 'Não foi possível enviar o e-mail. Confira o endereço ou tente mais tarde.',
  badLink: 'Este link de acesso não funciona',
  badLinkAdvice:
    'Feche esta janela e entre pelos Ajustes do Stemtally. Se esta página voltar, confira lá o endereço do servidor.',
  mailSubject: 'Seu código de acesso ao Stemtally',
  mailText: (code, minutes) =>
    `Seu código para entrar no Stemtally:\n\n${code}\n\nEle funciona uma vez e vale por ${minutes} minutos.\nSe nem você nem sua equipe o pediram, ignore este e-mail.\n`,
};

const ALL = [en, es, pt];

/** In the language that the app asks for, else the browser's, else English. */
export function textsFor(request: Request): Texts {
  const inLanguage = (wanted: unknown) => ALL.find(({ language }) => language === wanted);
  const accepted = request.acceptsLanguages(ALL.map(({ language }) => language));
  return inLanguage(request.query.ui_locales) ?? inLanguage(accepted) ?? en;
}
