<resources>
    <string name="app_name">Belfry</string>
    <!-- The bell-ring icon of Lucide (ISC licence), in a 24 by 24 viewport. -->
    <string name="bell_path" translatable="false">M10.268 21a2 2 0 0 0 3.464 0 M22 8c0 -2.3 -0.8 -4.3 -2 -6 M3.262 15.326A1 1 0 0 0 4 17h16a1 1 0 0 0 0.74 -1.673C19.41 13.956 18 12.499 18 8A6 6 0 0 0 6 8c0 4.499 -1.411 5.956 -2.738 7.326 M4 2C2.8 3.7 2 5.7 2 8</string>
    <string name="shortcut_reminder">New reminder</string>
    <string name="shortcut_task">New task</string>
    <string name="shortcut_expense">New expense</string>
    <string name="shortcut_note">New note</string>
</resources>
