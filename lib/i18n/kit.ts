const en = {
  loading: 'Loading',
  loadFailed: 'Could not load this',
  notFound: 'This is no longer here',
  scanRefused: 'That was a barcode. Nothing here has changed.',
  looksScanned: 'This looks like a barcode. Check it.',
  typeWord: 'Type {{word}} to confirm',
  pickStart: 'Tap the first day.',
  pickEnd: 'Tap the last day.',
  today: 'today',
  pickRange: 'Choose dates',
  apply: 'Show these days',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  months: 'January February March April May June July August September October November December',
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  weekdaysShort: 'Sun Mon Tue Wed Thu Fri Sat',
};

const tr: typeof en = {
  loading: 'Yükleniyor',
  loadFailed: 'Yüklenemedi',
  notFound: 'Bu kayıt artık yok',
  scanRefused: 'Barkod okuttunuz. Burada bir şey değişmedi.',
  looksScanned: 'Bu bir barkoda benziyor. Kontrol edin.',
  typeWord: 'Onaylamak için {{word}} yazın',
  pickStart: 'İlk güne dokunun.',
  pickEnd: 'Son güne dokunun.',
  today: 'bugün',
  pickRange: 'Tarih seçin',
  apply: 'Bu günleri göster',
  previousMonth: 'Önceki ay',
  nextMonth: 'Sonraki ay',
  months: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık',
  weekdays: 'Pazar Pazartesi Salı Çarşamba Perşembe Cuma Cumartesi',
  weekdaysShort: 'Paz Pzt Sal Çar Per Cum Cmt',
};

export const kit = { en, tr };
