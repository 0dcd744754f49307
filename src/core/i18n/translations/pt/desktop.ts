import type { Dictionary } from '../en';

export const desktop: Dictionary['desktop'] = {
  openElsewhere: {
    title: 'O Stemtally está aberto em outro lugar',
    text: 'Ele está em outra aba ou janela. Continue por lá, ou feche-a e ele abrirá aqui.',
  },
  unsupported: {
    title: 'Este navegador não consegue guardar seus inventários',
    text: 'Abra o Stemtally em um endereço https, num navegador atualizado que permita aos sites guardar dados.',
  },
  updateReady: 'Há uma atualização pronta para a próxima vez que você abrir o Stemtally.',
  columns: {
    number: 'Nº',
    merchantable: 'Alt. com.',
    quality: 'Qual.',
    open: 'Abrir',
  },
  estimated: 'est.',
  keys: 'As setas e Tab movem, Enter aceita, Esc descarta o que foi digitado. ≈ indica uma estimativa.',
};
