export const desktop = {
  openElsewhere: {
    title: 'Stemtally is open elsewhere',
    text: 'It is in another tab or window. Carry on there, or close that one and it will open here.',
  },
  unsupported: {
    title: 'This browser cannot keep your inventories',
    text: 'Open Stemtally at an https address, in an up-to-date browser that lets sites store data.',
  },
  updateReady: 'An update is ready for the next time you open Stemtally.',
  columns: {
    number: 'No.',
    merchantable: 'Merch.',
    quality: 'Qual.',
    open: 'Open',
  },
  estimated: 'est.',
  keys: 'Arrows and Tab move, Enter accepts, Esc drops what you typed. ≈ marks an estimate.',
};
