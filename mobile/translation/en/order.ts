export const order = {
  title: 'Pay for fuel',
  won: '{{amount, won}}',
  litres: '{{litres, number}} L',
  fullTank: 'Full tank',
  lines: {
    membership: '{{title}} card',
    points: 'Points',
    memberOnly: 'Member-only',
    perLitre: '{{value, won}}/L',
    percent: '{{value}}%',
  },
};
