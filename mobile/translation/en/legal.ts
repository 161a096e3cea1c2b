// A change to a document needs a new date in CONSENT_VERSIONS.
export const legal = {
  title: 'Terms and policies',
  effectiveDate: 'In effect from {{effectiveDate, date}}',
  summaryTitle: 'In short',
  sectionHeading: '{{sectionNumber}}. {{title}}',
  attributionsTitle: 'Data and credits',
  attributions: {
    towns: 'Cities and towns',
    airports: 'Airports',
    districts: 'Districts',
    holidays: 'Public holidays',
    typeface: 'Typeface',
    icons: 'Icons',
  },
  adaptationNote:
    'Place search uses a selected and edited part of GeoNames, under creativecommons.org/licenses/by/4.0.',
  documents: {
    terms: {
      title: 'Terms of service',
      summary:
        'You reserve fuel in the app and we place a hold on your payment method. You pay only for what goes into the tank, less your discounts. Cancelling is free until the pump starts.',
      sections: [
        {
          title: 'What Gadeuk does',
          clauses: [
            'Gadeuk lets you find fuel stations, pay for fuel, and use membership cards, coupons, points and car wash vouchers.',
            'The station sells the fuel and the car wash, and is responsible for their quality and quantity. Some listed stations do not take app payments.',
          ],
        },
        {
          title: 'Your account',
          clauses: [
            'You must be 14 or older. You sign in with Kakao, Naver, PAYCO or Facebook, and each of them makes a separate account.',
            'Verifying your mobile number makes you a full member, with member-only discounts, card registration and event rewards. A number can belong to one account.',
            'Anyone who has your reservation number or voucher code can use it, so show them only at the station.',
          ],
        },
        {
          title: 'Reserving and paying',
          clauses: [
            'You can reserve ₩5,000 to ₩300,000 of fuel, one reservation at a time. We place a hold for that amount, or ₩150,000 for a full tank.',
            'The reservation number works at the station you chose, for 30 minutes.',
            "After the fill-up we charge the litres dispensed at the pump's price, less your discounts, and release the rest. We never charge more than the hold.",
            "If that charge fails, you can't reserve again until it is settled.",
          ],
        },
        {
          title: 'Cancellations and refunds',
          clauses: [
            'You can cancel for free until fueling starts. An unused reservation expires by itself. Either way we release the whole hold, which your card company may take a few days to show.',
            'If you were charged by mistake, contact support. A refund returns the full charge and the discounts you used, and takes back the points that the fill-up earned.',
            "Membership cards bought in the app are billed by your app store, under that store's refund rules.",
          ],
        },
        {
          title: 'Discounts, points and vouchers',
          clauses: [
            'Discounts apply in this order: membership cards, your best coupon, the points you choose to use, and the member-only discount. Together they never exceed the price.',
            'You earn 0.5% of each charge as points. A point is worth ₩1 on a later fill-up and cannot be exchanged for cash.',
            'Cards and coupons can be used through their last valid day, Korean time. A wash voucher lasts until the end of the day it was issued. If it goes unused, you get the coupon back while that is still valid.',
          ],
        },
        {
          title: 'Dormant and deleted accounts',
          clauses: [
            'After 12 months without use, your account becomes dormant and we notify you. Sign in within 30 days to keep it. Otherwise we delete it.',
            'You can delete your account in More › My account, unless a fill-up or payment is in progress. Deletion ends your points, coupons, vouchers and card benefits, and cannot be undone.',
          ],
        },
        {
          title: 'Questions and disputes',
          clauses: [
            'Support is open on weekdays from 09:00 to 18:00, except public holidays. Its phone number and email address are in More.',
            'Korean law governs these terms. Nothing in them limits your rights as a consumer.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Privacy policy',
      summary:
        "We keep what it takes to sign you in, take payment and apply your discounts. Our servers don't store your payment card's full number or your phone's location.",
      sections: [
        {
          title: 'What we collect, and why',
          clauses: [
            'To sign you in: your sign-in provider, the account ID that it gives us, and when you last used the app. We do not keep your profile or contacts.',
            'To verify you and send account notices: your name and mobile number, if you choose to become a full member.',
            "To take payment: your payment method's name, its last 4 digits and a token from the payment processor. The card number goes from your phone straight to the processor.",
            'To give you receipts, discounts and recommendations: your orders with their station and time, membership cards, coupons, points, vouchers, events joined and settings.',
            'To honour your choices: each consent that you give or withdraw, with its date.',
            'To prevent abuse: your IP address, to limit requests, and a log of requests.',
          ],
        },
        {
          title: 'Who else handles it',
          clauses: [
            'The payment processor receives your card or wallet details and each amount.',
            'The text message carrier receives your mobile number and the message.',
            'A station sees the order, voucher or membership card that you present. It never receives your name or mobile number from us.',
            'Google Maps draws the map, so Google receives the area that you view. A navigation app that you open for directions receives the destination.',
          ],
        },
        {
          title: 'How long we keep it',
          clauses: [
            'We keep your data until you delete your account, or until we delete it after 12 months and 30 days without use.',
            'Deletion erases your account ID, name, mobile number, settings, notifications, coupons and points, and revokes your payment tokens.',
            "Records of orders, payments and consents remain, without your name or number, because Korea's e-commerce law requires them for 5 years. Payment records include the payment method's name and last 4 digits.",
            'A one-way hash of your number remains for an hour after a verification text, and until the end of a reward event that you joined, to stop repeat claims.',
          ],
        },
        {
          title: 'What stays on your phone',
          clauses: [
            "Your sign-in, account details, cards, active reservation and recent searches are kept in the phone's secure storage, so that they work offline. Signing out removes them.",
            'Face and fingerprint checks happen on your phone. We never receive that data.',
          ],
        },
        {
          title: 'Your choices',
          clauses: [
            "You can decline this consent and still browse stations. You then can't add a payment method, verify your number, or buy or register a card.",
            'In More › My account you can see your details, withdraw optional consents and delete your account. To get a copy of your data, correct it or complain, contact support.',
          ],
        },
      ],
    },
    location: {
      title: 'Location terms',
      summary:
        "This is optional. With it, we use your phone's location to show stations near you. Our servers don't store it.",
      sections: [
        {
          title: 'What we use it for',
          clauses: [
            'We use your location to centre the map, sort and recommend stations by distance, and choose the station that you are at when you pay.',
          ],
        },
        {
          title: 'How we handle it',
          clauses: [
            "The app reads your location only while it is open, and only with your phone's permission.",
            'It is sent to our server to find stations, and is neither stored nor logged there. Stations never receive it.',
            'Your phone remembers your last area, for recommendations and the widget. Signing out removes it.',
          ],
        },
        {
          title: 'Saying no',
          clauses: [
            'Without this consent you can still search by place or address, and pay at any station that takes app payments.',
            "You can withdraw it at any time in More › My account, or turn the permission off in your phone's settings.",
          ],
        },
      ],
    },
    marketing: {
      title: 'Offers and event news',
      summary:
        'This is optional. With it, Gadeuk tells you when a new event starts. Your phone stays quiet at night.',
      sections: [
        {
          title: 'What we send',
          clauses: [
            "We send one notice when an event starts. It goes to the app's inbox, and appears as a notification if you allow those.",
            'We do not send advertising by text message, phone or email, and we give your details to no advertiser.',
          ],
        },
        {
          title: 'When we send it',
          clauses: ['Notifications about events appear only between 08:00 and 21:00, Korean time.'],
        },
        {
          title: 'Saying no',
          clauses: [
            'Without this consent you still get every discount and can join every event. Notices about your orders, expiring coupons and account do not depend on it.',
            'It lasts until you withdraw it in More › My account, or delete your account.',
          ],
        },
      ],
    },
  },
};
