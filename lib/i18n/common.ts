const en = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  retry: 'Try again',
  search: 'Search',
  clear: 'Clear',
  today: 'Today',
  saved: 'Saved',
  saveFailed: 'Could not save, nothing was changed',
  shareFailed: 'Could not share. Check that the phone has free space.',
  copied: 'Text copied',
  notKept: 'Could not keep this for later. Finish it before you leave the screen.',
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
};

const tr: typeof en = {
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  save: 'Kaydet',
  retry: 'Tekrar dene',
  search: 'Ara',
  clear: 'Temizle',
  today: 'Bugün',
  saved: 'Kaydedildi',
  saveFailed: 'Kaydedilemedi, hiçbir şey değişmedi',
  shareFailed: 'Paylaşılamadı. Telefonda boş yer olduğundan emin olun.',
  copied: 'Metin kopyalandı',
  notKept: 'Sonrası için saklanamadı. Ekrandan çıkmadan önce bitirin.',
  months: 'Oca Şub Mar Nis May Haz Tem Ağu Eyl Eki Kas Ara',
};

export const common = { en, tr };
