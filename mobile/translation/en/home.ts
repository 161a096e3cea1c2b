export const home = {
  savedThisMonth: 'Saved this month',
  offlineMessage: 'Your cards and reservation number still work. Paying needs a connection.',
  memberPrompt: {
    title: 'Get member prices',
    message: 'It takes one text message.',
    action: 'Verify',
  },
  stations: {
    pending: 'Stations',
    nearest: 'Nearest stations',
    personalized: 'Recommended for you',
    fuelPrices: '{{fuel}}, per litre',
    map: 'Map',
    mapLabel: 'See stations on the map',
    emptyTitle: 'No stations to show yet',
    emptyMessage: 'No station takes app payment for {{fuel}} yet. The map shows all the others.',
  },
  reasons: {
    visited: '{{visitCount}} of your last {{orderCount}} fill-ups were here',
    visitedLast: 'You filled up here last time',
    lowestPrice: 'Lowest price in the area',
    belowAverage: '{{savingPerLitre, won}}/L below the area average',
    nearest: 'The nearest station',
    nearby: 'A short drive away',
  },
};
