// Every name and text is invented, and the numbers are in a range reserved for fiction.

const PEOPLE = [
  {
    name: 'Amina Khan',
    address: '+12025550119',
    bodies: [
      'Are you on the plane yet?',
      'I can pick you up if you tell me the time',
      'The gate code is 7305',
      'Photos from Sunday: https://example.com/albums/picnic',
      '👍',
    ],
  },
  {
    name: 'Dad',
    address: '+12025550134',
    bodies: [
      'Call me when you have a minute',
      'A letter came from the tax office. I opened it as you asked: they only want you to confirm your address by the end of the month. The plants are fine, the boiler has been serviced, and your phone is still on its charger in the kitchen.',
      'OK',
    ],
  },
  {
    name: 'امی',
    address: '+12025550142',
    bodies: [
      'بیٹا، خیریت سے پہنچ گئے؟',
      'فارغ ہو کر فون کرنا',
      'اپنا خیال رکھنا',
    ],
  },
  {
    name: 'ليلى حداد',
    address: '+12025550156',
    bodies: ['سأصل في السادسة مساءً', 'هل وصلك الطرد؟', 'شكرًا جزيلًا 🌷'],
  },
  {
    name: 'प्रिया शर्मा',
    address: '+12025550171',
    bodies: ['कल मिलते हैं, समय बता देना', 'टिकट बुक हो गई है', 'घर पहुँचकर फ़ोन करना'],
  },
  {
    name: 'Luis Ortega',
    address: '+12025550163',
    bodies: [
      '¿A qué hora llega tu vuelo?',
      'Dejé las llaves con la vecina',
      '¡Buen viaje!',
    ],
  },
  {
    name: '陈美',
    address: '+12025550188',
    bodies: ['周四下午三点可以吗？', '文件已经发到你的邮箱了', '一路平安'],
  },
];

const UNSAVED_SENDERS = [
  {
    address: 'NorthBank',
    bodies: [
      'Your code is 482913. Never share it with anyone.',
      'OTP for card 4417 is 902316. It expires in 5 minutes.',
      'You paid $1,250.00 to Harbor Rentals from the account ending 4417.',
    ],
  },
  { address: 'SouqPay', bodies: ['رمز التحقق الخاص بك هو ٧٣٩٢٠٤'] },
  {
    address: 'RaviWallet',
    bodies: ['آپ کا تصدیقی کوڈ 561847 ہے۔ کسی کو نہ بتائیں۔'],
  },
  {
    address: 'VM-LOTUSB',
    bodies: ['आपका ओटीपी 318640 है। इसे किसी से साझा न करें।'],
  },
  { address: 'CajaSol', bodies: ['Tu código de verificación es 204-871.'] },
  {
    address: '55501',
    bodies: ['【青云商城】您的验证码是 650392，5分钟内有效。'],
  },
  {
    address: '+12025550147',
    bodies: [
      'Your parcel is at the front desk',
      'Order 7730194 is out for delivery',
    ],
  },
];

const SENDERS = [...PEOPLE, ...UNSAVED_SENDERS];

export const SAMPLE_CONTACTS = PEOPLE.map(({ name, address }) => ({
  name,
  address,
}));

function createSample(label, senderName, bodyIndex = 0) {
  const sender = SENDERS.find(
    ({ name, address }) => (name ?? address) === senderName,
  );
  return { label, address: sender.address, body: sender.bodies[bodyIndex] };
}

export const SAMPLE_MESSAGES = [
  createSample('Bank code', 'NorthBank'),
  createSample('Friend', 'Amina Khan'),
  createSample('Long', 'Dad', 1),
  createSample('Web link', 'Amina Khan', 3),
  createSample('Unsaved number', '+12025550147'),
  createSample('Urdu', 'امی'),
  createSample('Arabic', 'SouqPay'),
  createSample('Hindi', 'प्रिया शर्मा'),
  createSample('Spanish', 'Luis Ortega'),
  createSample('Chinese', '55501'),
];

/** Returns `messageCount` messages that rotate through the senders and `simSlots`. */
export function createSampleMessages(messageCount, simSlots) {
  return Array.from({ length: messageCount }, (_, index) => {
    const senderIndex = index % SENDERS.length;
    const roundIndex = Math.floor(index / SENDERS.length);
    const { address, bodies } = SENDERS[senderIndex];
    return {
      address,
      body: bodies[roundIndex % bodies.length],
      simSlot: simSlots[senderIndex % simSlots.length],
    };
  });
}
