import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const common: Dictionary['common'] = {
  add: 'Adicionar',
  back: 'Voltar',
  cancel: 'Cancelar',
  choose: 'Escolher…',
  clear: 'Limpar',
  close: 'Fechar',
  delete: 'Excluir',
  done: 'Concluir',
  loading: 'Carregando',
  show: 'Ver',
  tryAgain: 'Tentar de novo',
  showMore: (count) => `Ver mais (${n(count, 'linha restante', 'linhas restantes')})`,
  deleteNamed: (name) => `Excluir “${name}”?`,
  editNamed: (name) => `Editar ${name}`,
  removeNamed: (name) => `Remover ${name}`,
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que você digitou aqui não foi salvo.',
  needsText: 'Preencha este campo.',
  needsNumber: 'Digite um número.',
  notANumber: 'Isso não é um número.',
  notWhole: 'Digite um número inteiro.',
  outOfRange: (least, most) => `Deve ficar entre ${least} e ${most}.`,
  ambiguousNumber: (large, small) => `Pode ser ${large} ou ${small}. Digite um dos dois.`,
  tooLong: (count) => `Use no máximo ${n(count, 'caractere', 'caracteres')}.`,
  checkFields: 'Confira os campos marcados acima.',
  notDone: 'Não foi possível fazer isso',
  notRead: 'Não foi possível ler',
  storageFull:
    'O armazenamento do aparelho está cheio ou não aceita gravação. Libere espaço e tente de novo; o que já foi salvo está seguro.',
  unexpected: (detail) => `Algo deu errado (${detail}).`,
  missingTitle: 'Não há nada aqui',
  missingText: 'Foi excluído ou está em outro aparelho.',
  toProjects: 'Ir para Projetos',
};
