const en = {
  expense: {
    none: 'No income or expenses yet',
    noneHint: 'Add rent, wages and bills to see what you really earn.',
  },
  form: {
    addExpense: 'Add expense',
    addIncome: 'Add income',
    takenOut: 'Take cash out',
    putIn: 'Put cash in',
    correct: 'Correct: {{kind}}',
    incomeHint: 'Money that is neither a sale nor a debt paid, such as rent for a fridge or a commission.',
    ownCashHint: 'Your own money. It changes the drawer, not your earnings.',
    category: 'Category',
    amount: 'Amount',
    paidBy: 'Paid by',
    receivedBy: 'Received by',
    day: 'Date',
    note: 'Note (optional)',
  },
};

const tr: typeof en = {
  expense: {
    none: 'Henüz gelir ya da gider yok',
    noneHint: 'Gerçek kazancınızı görmek için kira, maaş ve faturaları ekleyin.',
  },
  form: {
    addExpense: 'Gider ekle',
    addIncome: 'Gelir ekle',
    takenOut: 'Kasadan para al',
    putIn: 'Kasaya para koy',
    correct: 'Düzelt: {{kind}}',
    incomeHint: 'Satış ya da tahsilat olmayan para: dolap kirası, komisyon gibi.',
    ownCashHint: 'Kendi paranız. Kasayı değiştirir, kazancınızı değiştirmez.',
    category: 'Gider türü',
    amount: 'Tutar',
    paidBy: 'Ödeme şekli',
    receivedBy: 'Ödeme şekli',
    day: 'Tarih',
    note: 'Not (isteğe bağlı)',
  },
};

export const moneyForms = { en, tr };
