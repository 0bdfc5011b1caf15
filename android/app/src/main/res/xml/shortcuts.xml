<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_reminder"
        android:shortcutId="new_reminder"
        android:shortcutShortLabel="@string/shortcut_reminder">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="belfry://new/reminder"
            android:targetClass="app.belfry.ShortcutActivity"
            android:targetPackage="app.belfry" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_task"
        android:shortcutId="new_task"
        android:shortcutShortLabel="@string/shortcut_task">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="belfry://new/task"
            android:targetClass="app.belfry.ShortcutActivity"
            android:targetPackage="app.belfry" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_expense"
        android:shortcutId="new_expense"
        android:shortcutShortLabel="@string/shortcut_expense">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="belfry://new/expense"
            android:targetClass="app.belfry.ShortcutActivity"
            android:targetPackage="app.belfry" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_note"
        android:shortcutId="new_note"
        android:shortcutShortLabel="@string/shortcut_note">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="belfry://new/note"
            android:targetClass="app.belfry.ShortcutActivity"
            android:targetPackage="app.belfry" />
    </shortcut>
</shortcuts>
