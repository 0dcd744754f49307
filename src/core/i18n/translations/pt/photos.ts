import type { Dictionary } from '../en';

export const photos: Dictionary['photos'] = {
  title: 'Fotos',
  photo: 'Foto',
  take: 'Tirar foto',
  noPosition: 'Sem posição',
  noFix: 'Sem sinal de GPS',
  rough: 'Precisão baixa',
  borrowed: {
    plot: 'Posição da parcela',
    tree: 'Posição da árvore',
    point: 'Posição do ponto',
  },
  denied: 'As fotos precisam de acesso à câmera.',
  grantAccess: 'Permitir acesso',
  allowInBrowser:
    'O navegador bloqueia a câmera neste site. Permita-a no ícone ao lado do endereço e tente de novo.',
  noCamera: 'Nenhuma câmera foi encontrada, ou outro aplicativo a está usando.',
  missingTitle: 'A imagem não está neste aparelho',
  missingText:
    'Faça backup ou exporte o projeto no aparelho que a tirou e restaure ou importe aqui.',
  delete: 'Excluir foto',
  deleteTitle: 'Excluir esta foto?',
  deleteMessage: (name, time) => `${name}, ${time}. Não é possível desfazer.`,
  deleted: 'Foto excluída',
};
