export const location = {
  axes: {
    lat: 'Latitude',
    lon: 'Longitude',
  },
  problems: {
    unreadable: {
      lat: 'Write it as -23.55052 or 23° 33′ 02″ S.',
      lon: 'Write it as -46.63331 or 46° 38′ 00″ W.',
    },
    otherAxis: {
      lat: 'A latitude is N or S. This looks like the longitude.',
      lon: 'A longitude is E or W. This looks like the latitude.',
    },
    twoSides: 'The sign and the letter name different hemispheres. Keep one.',
    sixty: 'Minutes and seconds must be below 60.',
    outOfRange: {
      lat: 'Must be from -90 to 90 degrees. UTM is not accepted.',
      lon: 'Must be from -180 to 180 degrees. UTM is not accepted.',
    },
  },
};
